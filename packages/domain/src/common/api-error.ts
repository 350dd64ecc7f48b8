/** The body of every refusal. `fields` maps a dotted path to what is wrong there. */
export interface ApiErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}
