import type {Schemas} from '../../../api/types';
import {joinDetails} from '../../../utils/joinDetails';
import {type Field, findField} from './field';
import {formatFormTitle, formatSectionName, type FormLocation, listForms} from './formPaths';

type ItemDocument = Schemas['ItemDocument'];

export interface Problem extends Pick<Schemas['FieldError'], 'path' | 'message'> {
  /** How many later lines of the same script have the same error. */
  repeatCount: number;
}

/** A script without times has one error for each of its lines, which become one problem. */
export function listProblems(errors: Schemas['FieldError'][]): Problem[] {
  const problemsByKey = new Map<string, Problem>();
  for (const error of errors) {
    const key = `${error.path.replace(/\.lines\.\d+/, '')} ${error.message}`;
    const first = problemsByKey.get(key);
    problemsByKey.set(
      key,
      first ? {...first, repeatCount: first.repeatCount + 1} : {...error, repeatCount: 0},
    );
  }
  return [...problemsByKey.values()];
}

/** Returns the forms that lead to `path` and that the editor can open, outermost first. */
export function listReachableForms(root: Field<ItemDocument>, path: string): FormLocation[] {
  // A tutorial's only section and part have no row in its form.
  return listForms(path).filter(
    form =>
      findField(root, form.path) &&
      (root.value.kind === 'test' || (form.name !== 'sections' && form.name !== 'parts')),
  );
}

/** "Reading · Part 1 · Question 2". A section has the name that its row shows. */
export function formatLocation({sections}: ItemDocument, forms: FormLocation[]): string {
  return joinDetails(
    ...forms.map(form => {
      const section = form.name === 'sections' && sections[form.index ?? 0];
      return section ? formatSectionName(section) : formatFormTitle(form);
    }),
  );
}
