import type { ImportPreview, LeaverQuestion, OpenQuestion } from './api';
import type { Answers } from './leavers';

/** The key of the row that counts as the creator's: the owner's answer, or else any that is assumed. */
export function chosenRow(
  { creator, assumed }: OpenQuestion & Partial<Pick<LeaverQuestion, 'assumed'>>,
  answers: Answers,
): string | null | undefined {
  return answers.has(creator.id) ? answers.get(creator.id) : (assumed ?? undefined);
}

/** The preview's totals under the owner's answers. Diamonds that a creator and their row share count once. */
export function monthsWith({ months, questions }: ImportPreview, answers: Answers): ImportPreview['months'] {
  return months.map(({ month, before, after }) => {
    const sharedUnder = (given: Answers): number =>
      questions
        .flatMap(
          (question) => question.rows.find(({ key }) => key === chosenRow(question, given))?.shared ?? [],
        )
        .reduce((sum, shared) => sum + (shared.month === month ? shared.diamonds : 0), 0);
    return { month, before, after: after && after + sharedUnder(new Map()) - sharedUnder(answers) };
  });
}
