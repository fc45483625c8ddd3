// The error log records only an error's name, so each cause has its own class.

export class CorruptDataError extends Error {
  override name = 'CorruptDataError';
}

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}
