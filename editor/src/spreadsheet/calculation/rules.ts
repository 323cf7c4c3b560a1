/** The calculation rules that the editor shares with the server. See docs/spreadsheets.md. */
import rules from '../../../../server/ranzen/ooxml/xlsx/calculation/rules.json';
import scalarParameters from '../../../../server/ranzen/ooxml/xlsx/calculation/scalar_parameters.json';

interface WrappedArguments {
  lambda: string;
  start: number;
  /** 0 if only the argument at `start` is wrapped. */
  step: number;
}

export const RULES: Omit<typeof rules, 'wrappedArguments' | 'unsupportedArguments'> & {
  unsupportedArguments: Record<string, string>;
  wrappedArguments: Record<string, WrappedArguments>;
} = rules;

/** By function, the indexes of the parameters in which the engine cannot take an array. */
export const SCALAR_PARAMETERS: Record<string, number[]> = scalarParameters;
