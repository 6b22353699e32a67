import { act, renderHook } from '@testing-library/react-native';
import { ReportErrorContext, useAsyncAction } from '../../components/ui/feedback/useAsyncAction.js';
import { UserError } from '../../domain/common/UserError.js';
import { reportError, takeReportedErrors } from '../helpers/reportedErrors.js';

function ReportErrorProvider({ children }) {
  return <ReportErrorContext value={reportError}>{children}</ReportErrorContext>;
}

const renderAction = (action) =>
  renderHook(() => useAsyncAction(action), { wrapper: ReportErrorProvider }).result;

async function runFailingAction(error) {
  const result = renderAction(() => Promise.reject(error));
  await act(() => result.current.run());
  return result;
}

test('reports a TypeError, and suggests no retry', async () => {
  const error = new TypeError('quote is undefined');

  const result = await runFailingAction(error);

  expect(takeReportedErrors()).toEqual([error]);
  expect(result.current.errorMessage).toBe(
    'Something went wrong. If it keeps happening, tell your administrator.',
  );
});

test('shows a UserError’s userMessage without reporting it', async () => {
  const result = await runFailingAction(new UserError('draft.lines is empty', 'Add a product first'));

  expect(result.current.errorMessage).toBe('Add a product first');
  expect(takeReportedErrors()).toEqual([]);
});

test('does not report a request that the store aborted', async () => {
  await runFailingAction({ name: 'AbortError', message: 'Aborted' });

  expect(takeReportedErrors()).toEqual([]);
});

test('ignores a second call while the first is pending', async () => {
  const action = jest.fn().mockResolvedValue();
  const { run } = renderAction(action).current;

  await act(() => Promise.all([run(), run()]));

  expect(action).toHaveBeenCalledTimes(1);
});
