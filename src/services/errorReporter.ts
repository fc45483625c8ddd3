/** Describes where an error occurred. No field may hold user text. */
export interface ErrorContext {
  operation: string;
  kind?: string;
  id?: string | null;
}

export interface ErrorReporter {
  /** Never throws. */
  report(error: unknown, context: ErrorContext): void;
  clearReports(): Promise<void>;
}
