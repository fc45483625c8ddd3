import type { Quote } from '../domain/content/quote';
import quotes from './quotes.json';

export const QUOTES: readonly Quote[] = quotes;
