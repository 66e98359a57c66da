/** The values of a report's figures, by id. */
export const shown = ({ headline, figures }) =>
  Object.fromEntries([headline, ...figures].map(({ id, value }) => [id, value]));

/** The lines of a breakdown as [value, working], by label. */
export const worked = (sections) =>
  Object.fromEntries(
    sections.flatMap(({ lines }) => lines.map(({ label, value, working }) => [label, [value, working]])),
  );

/** What a screen has to show: an answer, or null while a field is invalid. */
export const answerOf = (solved) => (solved.result ? solved : null);
