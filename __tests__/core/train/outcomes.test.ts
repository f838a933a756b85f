import { historyCleared } from '../../../src/store/events';
import { openTrainer } from '../../support/trainer';

const never = () => new Promise(() => {});

describe('the outcome', () => {
  async function sentUnanswered() {
    const owner = await openTrainer();
    owner.collar.setAcking(false);
    await owner.send('sound');
    return owner;
  }

  test('is "No response" after 2 s, and nothing is resent', async () => {
    const owner = await sentUnanswered();
    await owner.wait(1999);
    expect(owner.told()).toEqual(['sent']);
    await owner.wait(1);
    expect(owner.told()).toEqual(['sent', 'noResponse']);
    expect(owner.buzzes).toEqual(['sent', 'trouble']);
    await owner.wait(30_000);
    expect([owner.feltAt(), owner.acked()]).toEqual([[0], [false]]);
  });

  test.each([
    [1999, ['sent', 'acknowledged']],
    [20_000, ['sent', 'noResponse', 'acknowledged']],
  ])('of an ack after %d ms, sent twice, is %j', async (ms, told) => {
    const owner = await sentUnanswered();
    await owner.wait(ms);
    await owner.ack(owner.radioTap.frames[0]);
    await owner.ack(owner.radioTap.frames[0]);
    await owner.wait(5000);
    expect([owner.told(), owner.acked()]).toEqual([told, [true]]);
    expect(owner.outcomes()).toEqual(['acknowledged']);
  });

  test('of a newer command is not taken from a late ack', async () => {
    const owner = await sentUnanswered();
    await owner.wait(3000);
    await owner.send('light');
    await owner.ack(owner.radioTap.frames[0]);
    expect(owner.told()).toEqual(['sent', 'noResponse', 'sent']);
    expect(owner.acked()).toEqual([true, false]);
  });

  test('of each of two unanswered commands is told', async () => {
    const owner = await sentUnanswered();
    await owner.wait(1000);
    await owner.send('light');
    await owner.wait(2000);
    expect(owner.feedback.slice(2)).toMatchObject([
      { what: 'noResponse', kind: 'sound' },
      { what: 'noResponse', kind: 'light' },
    ]);
  });

  test('is not taken from an ack on a later connection', async () => {
    const owner = await sentUnanswered();
    await owner.dropLink();
    await owner.ack(owner.radioTap.frames[0]);
    expect([owner.outcomes(), owner.acked()]).toEqual([
      ['noResponse'],
      [false],
    ]);
  });

  test('does not bring back a cleared history', async () => {
    const owner = await sentUnanswered();
    owner.store.dispatch(historyCleared());
    await owner.ack(owner.radioTap.frames[0]);
    expect([owner.outcomes(), owner.acked()]).toEqual([[], []]);
  });

  test.each(['expired', 'tooSoon', 'repeated'])(
    'of a frame refused as %s is told at once',
    async result => {
      const owner = await sentUnanswered();
      await owner.ack(owner.radioTap.frames[0], result);
      expect(owner.buzzes).toEqual(['sent', 'trouble']);
      await owner.wait(5000);
      expect(owner.told()).toEqual(['sent', 'collarRefused']);
      expect(owner.acked()).toEqual([false]);
    },
  );

  test('of a failed write is told at once, and an ack still corrects it', async () => {
    const owner = await openTrainer();
    owner.radioTap.nextWrite = () => Promise.reject(new Error('GATT 133'));
    await owner.send('sound');
    expect(owner.buzzes).toEqual(['sent', 'trouble']);
    await owner.wait(5000);
    expect(owner.told()).toEqual(['sent', 'writeFailed']);
    expect(owner.radioTap.frames).toHaveLength(1);

    await owner.ack(owner.radioTap.frames[0]);
    expect(owner.acked()).toEqual([true]);
  });

  test('is a refusal while an earlier write hangs', async () => {
    const owner = await openTrainer();
    owner.radioTap.nextWrite = never;
    await owner.send('sound');
    await owner.hold('shock', 1000);
    expect(owner.told()).toEqual(['sent', 'busy']);
    await owner.wait(30_000);
    expect(owner.radioTap.frames).toHaveLength(1);
  });

  test('stops reaching a listener that has left', async () => {
    const owner = await openTrainer();
    const listener = jest.fn();
    owner.train.onFeedback(listener)();
    await owner.send('sound');
    expect(owner.told()).toEqual(['sent', 'acknowledged']);
    expect(listener).not.toHaveBeenCalled();
  });
});
