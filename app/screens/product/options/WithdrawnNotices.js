import { Notice } from '../../../components/Notice.js';
import { Stack } from '../../../components/Stack.js';
import { useProblemScroll } from './useProblemScroll.js';

const isWithdrawalProblem = ({ code }) => code === 'unknown';

/** Names each selection that the catalogue no longer has. It blocks the order until the customer decides. */
export function WithdrawnNotices({ editor }) {
  const noticesRef = useProblemScroll(editor, isWithdrawalProblem);
  const withdrawals = editor.item.problems.filter(isWithdrawalProblem);
  if (withdrawals.length === 0) return null;
  return (
    <Stack ref={noticesRef} collapsable={false}>
      {withdrawals.map((problem, index) => (
        <Notice
          key={index}
          tone="warning"
          title={problem.message}
          message="Choose again before you order."
          actions={[{ label: 'Continue without it', onPress: () => editor.actions.removeSelection(problem) }]}
        />
      ))}
    </Stack>
  );
}
