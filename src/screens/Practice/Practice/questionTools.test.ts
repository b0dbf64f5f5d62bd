import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildExam } from '../../../../test/builders';
import { launchTestApp } from '../../../../test/launchTestApp';
import { pressWhenEnabled } from '../../../../test/pressWhenEnabled';
import { renderRoute } from '../../../../test/renderApp';
import { startDomainPractice } from '../../../store/practice/adaptiveThunks';

async function renderQuestion(exam = buildExam()) {
  const app = await launchTestApp({ exams: [exam] });
  await app.store.dispatch(startDomainPractice('pnle-d1'));
  await renderRoute(app, 'Practice');
}

function buildExamWithCalculator(domainId: string) {
  return buildExam({
    domains: buildExam().domains.map(domain => ({
      ...domain,
      calculator: domain.id === domainId ? 'basic' : 'none',
    })),
  });
}

it('opens the lab values', async () => {
  await renderQuestion();

  await pressWhenEnabled('Lab values');

  expect(await screen.findByText('135–145 mEq/L')).toBeOnTheScreen();
});

it('offers no lab values for an exam without them', async () => {
  await renderQuestion(buildExam({ hasLabValues: false }));

  expect(screen.queryByRole('button', { name: 'Lab values' })).not.toBeOnTheScreen();
});

it("offers the calculator when the question's domain allows one", async () => {
  await renderQuestion(buildExamWithCalculator('pnle-d1'));

  expect(screen.getByRole('button', { name: 'Calculator' })).toBeOnTheScreen();
});

it('offers no calculator when only another domain allows one', async () => {
  await renderQuestion(buildExamWithCalculator('pnle-d2'));

  expect(screen.queryByRole('button', { name: 'Calculator' })).not.toBeOnTheScreen();
});

it('explains why the question was selected', async () => {
  await renderQuestion();

  await pressWhenEnabled('Why this question?');

  expect(await screen.findByText(/^You chose to focus on Community Health/)).toBeOnTheScreen();
});

it('sends a problem report before the question is answered', async () => {
  await renderQuestion();
  await pressWhenEnabled('Report a problem');
  await pressWhenEnabled("There's a typo", 'radio');

  await pressWhenEnabled('Send report');

  expect(await screen.findByText('Thanks. Our editors will take a look.')).toBeOnTheScreen();
});

it('announces the error of a report without a reason', async () => {
  await renderQuestion();
  await pressWhenEnabled('Report a problem');

  await pressWhenEnabled('Send report');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Choose what's wrong."),
  );
});

it('hides the choices from screen readers while a sheet is open', async () => {
  await renderQuestion();

  await pressWhenEnabled('Lab values');

  expect(screen.queryByRole('radio', { name: /Calcium gluconate/ })).not.toBeOnTheScreen();
});
