/** The calculation rules that the editor shares with the server. See docs/spreadsheets.md. */
import rules from '../../../../server/ranzen/ooxml/xlsx/calculation/rules.json';

interface WrappedArguments {
  lambda: string;
  start: number;
  /** 0 if only the argument at `start` is wrapped. */
  step: number;
}

export const RULES: Omit<typeof rules, 'wrappedArguments'> & {
  wrappedArguments: Record<string, WrappedArguments>;
} = rules;
