/** The calculation rules that the editor shares with the server. See docs/spreadsheets.md. */
import rules from '../../../../server/ranzen/ooxml/xlsx/calculation/rules.json';
import scalarParameters from '../../../../server/ranzen/ooxml/xlsx/calculation/scalar_parameters.json';

interface WrappedArguments {
  lambda: string;
  start: number;
  /** 0 if only the argument at `start` is wrapped. */
  step: number;
}

type TextTableName =
  'lambdas' | 'orderOperators' | 'unsupportedArguments' | 'unsupportedErrorSources';

export const RULES: Omit<typeof rules, TextTableName | 'wrappedArguments'> &
  Record<TextTableName, Record<string, string>> & {
    wrappedArguments: Record<string, WrappedArguments>;
  } = rules;

/** By function, the indexes of the parameters in which the engine cannot take an array. */
export const SCALAR_PARAMETERS: Record<string, number[]> = scalarParameters;

/** Returns the definitions of the lambdas that `formulas` call, directly or not. */
export function findUsedLambdas(formulas: string[]): Map<string, string> {
  const lambdas = new Map<string, string>();
  const texts = [formulas.join()];
  for (const text of texts) {
    for (const [name] of text.matchAll(/_[A-Z_]+/g)) {
      const definition = RULES.lambdas[name];
      if (definition === undefined || lambdas.has(name)) continue;
      lambdas.set(name, definition);
      texts.push(definition);
    }
  }
  return lambdas;
}
