import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refuseRequest } from '../../../../test/api/rows';
import { formatEvents, TUTOR_REPLIES } from '../../../../test/api/tutorRoutes';
import { buildExam, buildItem } from '../../../../test/builders';
import type { TestAppOptions } from '../../../../test/launchTestApp';
import { renderRoute } from '../../../../test/renderApp';
import {
  launchTutorApp,
  pressButton,
  sendMessage,
  typeMessage,
} from '../../../../test/tutorActions';
import { tutorLanguageChanged } from '../../../store/tutor/slice';

const UNAVAILABLE_TEXT = 'Tutor unavailable, try again';
const question = { item: buildItem({ revision: 3 }), answer: ['A'] };

async function openChat(options?: TestAppOptions) {
  const app = await launchTutorApp(options);
  const navigation = await renderRoute(app, 'TutorChat', { question });
  await screen.findByRole('heading', { name: 'Tutor' });
  return { ...app, navigation };
}

describe('a chat about a question', () => {
  it("shows the learner's answer", async () => {
    await openChat();

    expect(await screen.findByText('You chose Potassium chloride')).toBeOnTheScreen();
  });

  it('sends the revision, the answer and the intent of a suggestion', async () => {
    const { tutor } = await openChat();

    await pressButton('Why was mine wrong?');
    await screen.findByText(TUTOR_REPLIES.en);

    expect(tutor.messages).toMatchObject([
      { request: { itemId: 'pnle-item-0', itemRevision: 3, answer: ['A'], intent: 'whyWrong' } },
    ]);
  });

  it('does not suggest that a correct answer was wrong', async () => {
    await renderRoute(await launchTutorApp(), 'TutorChat', {
      question: { ...question, answer: ['B'] },
    });
    await screen.findByRole('button', { name: 'Why is it right?' });

    expect(screen.queryByRole('button', { name: 'Why was mine wrong?' })).toBeNull();
  });

  it('continues its thread when it is opened again', async () => {
    const { navigation } = await openChat();
    await sendMessage('Why calcium?');
    await screen.findByText(TUTOR_REPLIES.en);
    await pressButton('Back');

    act(() => navigation.navigate('TutorChat', { question }));

    expect(await screen.findByText(TUTOR_REPLIES.en)).toBeOnTheScreen();
  });
});

describe('the language', () => {
  it('changes to Taglish for an eligible exam', async () => {
    await openChat();

    fireEvent.press(screen.getByRole('radio', { name: 'Taglish' }));
    await sendMessage('Bakit calcium?');

    expect(await screen.findByText(TUTOR_REPLIES.taglish)).toBeOnTheScreen();
  });

  it('is English for another exam, even after Taglish was chosen', async () => {
    const app = await launchTutorApp({ exams: [buildExam({ id: 'sat', taglishEligible: false })] });
    app.store.dispatch(tutorLanguageChanged('taglish'));
    await renderRoute(app, 'TutorChat', {});

    await sendMessage('What is slope?');

    expect(await screen.findByText(TUTOR_REPLIES.en)).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('has the disclaimer', async () => {
    await openChat();

    await sendMessage('Why calcium?');

    expect(await screen.findByText(/Not medical advice/)).toBeOnTheScreen();
  });

  it('lowers the count of messages left', async () => {
    await openChat();

    await sendMessage('Why calcium?');

    expect(await screen.findByText(/^59 .*left today$/)).toBeOnTheScreen();
  });

  it('opens as a new flashcard, under the correct answer', async () => {
    const { navigation } = await openChat();
    await sendMessage('Why calcium?');

    await pressButton('Save as flashcard');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'FlashcardEditor',
      params: {
        initialContent: {
          front: question.item.stem,
          back: `Calcium gluconate\n\n${TUTOR_REPLIES.en}`,
        },
      },
    });
  });

  it('is reported with a reason', async () => {
    const { tutor } = await openChat();
    await sendMessage('Why calcium?');
    await pressButton('Report this reply');

    fireEvent.press(await screen.findByRole('radio', { name: "It's offensive" }));
    fireEvent.press(await screen.findByRole('button', { name: 'Send report', disabled: false }));
    await screen.findByText("Thanks. We'll review this reply.");

    expect(tutor.reports).toEqual([
      { messageId: tutor.messages[0]?.exchange.reply.id, reason: 'offensive', comment: '' },
    ]);
  });
});

describe('a failed message', () => {
  it.each([
    ['a refusal', () => refuseRequest(503, 'tutor_unavailable'), UNAVAILABLE_TEXT],
    ['a cut stream', () => formatEvents([{ type: 'delta', text: 'Calcium' }]), UNAVAILABLE_TEXT],
    ['a captive portal', () => '<html>\nBuy more data\n</html>', UNAVAILABLE_TEXT],
    ['a running test', () => refuseRequest(409, 'test_in_progress'), 'Finish your test first'],
  ])('is explained after %s', async (_name, handler, expectedText) => {
    const { api } = await openChat();
    api.addRoute('post', '/tutor/messages', handler);

    await sendMessage('Why calcium?');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    const { device } = await openChat();
    act(() => device.setNetworkMode('offline'));

    await sendMessage('Why calcium?');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('is stored once when its response was lost', async () => {
    const { device, tutor } = await openChat();
    act(() => device.setNetworkMode('responsesLost'));
    await sendMessage('Why calcium?');
    await waitFor(() => expect(tutor.messages).toHaveLength(1));
    act(() => device.setNetworkMode('online'));

    await pressButton('Try again');
    await screen.findByText(TUTOR_REPLIES.en);

    expect(tutor.messages).toHaveLength(1);
  });

  it('returns to the field for editing', async () => {
    const { device } = await openChat();
    act(() => device.setNetworkMode('unresponsive'));
    await sendMessage('Why calcium?');

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Why calcium?');
  });

  it('is not shown as failed while its request starts', async () => {
    const { api } = await openChat();
    api.addRoute('post', '/tutor/messages', () => refuseRequest(503, 'tutor_unavailable'));
    await typeMessage('Why calcium?');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
    await screen.findByText(UNAVAILABLE_TEXT);
  });
});

describe('sending', () => {
  it('needs consent first', async () => {
    await openChat({ user: { tutorConsentAt: null } });

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('becomes possible once consent is stored', async () => {
    const { account } = await openChat({ user: { tutorConsentAt: null } });

    await pressButton('Agree and continue');
    await screen.findByLabelText('Message');

    expect(account.user.tutorConsentAt).toBe('2027-01-10T17:00:00.000Z');
  });

  it('is disabled above 2,000 characters', async () => {
    await openChat();

    await typeMessage('a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('stops at the daily limit, with the local reset time', async () => {
    const { tutor } = await openChat();
    tutor.quota = { remainingCount: 1, resetsAt: new Date(2027, 0, 11, 8).toISOString() };

    await sendMessage('Why calcium?');

    expect(await screen.findByText('They reset tomorrow at 8:00 AM.')).toBeOnTheScreen();
  });

  it('opens the Paywall when the server says that Pro has lapsed', async () => {
    const { api, navigation } = await openChat();
    api.addRoute('post', '/tutor/messages', () => refuseRequest(403, 'pro_required'));

    await sendMessage('Why calcium?');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Paywall'));
  });

  it('is locked behind the Paywall for a free learner', async () => {
    const { navigation } = await openChat({ isPro: false });

    await pressButton('See Pro plans');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { reason: 'tutor' },
    });
  });
});
