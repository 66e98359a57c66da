import { useContext } from 'react';

import { FieldError } from '@/components/feedback/FieldError';
import { problemText } from '@/wording/problems';

import { FormatContext, ProblemsContext } from './formScope';

/** What is wrong with a field, if anything. */
export function FieldMessage({ path, name = path }: { path: string; name?: string }) {
  const problem = useContext(ProblemsContext)[path];
  const format = useContext(FormatContext);
  return problem ? <FieldError name={name} message={problemText(problem, format)} /> : null;
}
