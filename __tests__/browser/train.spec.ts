import { ackCodec, GATT } from '../../src/collar/fencesBle';
import { centreOf, expect, openHistory, raiseAlarm, test } from './fixtures';

test.use({ hasTouch: true });

const INPUTS = {
  mouse: async page => ({
    async down({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    move: ({ x, y }) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  }),
  async touch(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...points) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
    return {
      down: (...points) => send('touchStart', ...points),
      move: point => send('touchMove', point),
      up: () => send('touchEnd'),
    };
  },
};

async function openTrain(demo) {
  await demo.openTab('Train');
  await expect(demo.button('Shock 1')).toBeVisible();
  await demo.stopTime();
  return {
    shock: await centreOf(demo.button('Shock 1')),
    send: await centreOf(demo.button(/^Send /)),
  };
}

const confirmation = async demo => (await demo.state()).training.confirmation;

for (const [input, createInput] of Object.entries(INPUTS)) {
  test.describe(`by ${input}`, () => {
    test('Manual shock: a release just short of 1 s sends nothing, and 1 s sends one', async ({
      yard: demo,
    }) => {
      const { shock } = await openTrain(demo);
      const finger = await createInput(demo.page);
      await finger.down(shock);
      await demo.pass(0.99);
      await finger.up();
      await demo.pass(2);
      await expect(demo.toast).toContainText('Hold to shock');
      await expect(demo.felt).toHaveCount(0);

      await finger.down(shock);
      await demo.pass(1.01);
      await expect(demo.felt).toHaveText(['Shock 1']);
      await expect(demo.toast).toContainText('Acknowledged');
    });

    test('holding Send for 5 s is one shock', async ({ yard: demo }) => {
      const { shock, send } = await openTrain(demo);
      const finger = await createInput(demo.page);
      await finger.down(shock);
      await finger.up();
      await finger.down(send);
      await demo.pass(5);
      await finger.up();
      await demo.pass(2);
      await expect(demo.felt).toHaveText(['Shock 1']);
    });

    test('sliding off cancels the hold, even if the finger comes back', async ({
      yard: demo,
    }) => {
      const { shock, send } = await openTrain(demo);
      const finger = await createInput(demo.page);
      await finger.down(shock);
      await demo.pass(0.5);
      expect(await confirmation(demo)).toBe('holding');
      await finger.move(send);
      await expect.poll(() => confirmation(demo)).toBeNull();
      await finger.move(shock);
      await demo.pass(3);
      await expect(demo.felt).toHaveCount(0);
    });

    test('mashing Send gives one command a second, and says so', async ({
      yard: demo,
    }) => {
      const { send } = await openTrain(demo);
      const finger = await createInput(demo.page);
      for (let i = 0; i < 10; i++) {
        await finger.down(send);
        await finger.up();
        await demo.pass(0.15);
      }
      await expect(demo.felt).toHaveText(['Sound', 'Sound']);
      await expect(demo.toast).toHaveText(/Not sentWait a second/);
      await expect(demo.button('Send Sound')).toHaveText('Wait');
      await demo.pass(1);
      await expect(demo.button('Send Sound')).toHaveText('Send');
    });

    test('a link lost mid-hold cancels it and disables everything', async ({
      yard: demo,
    }) => {
      const { shock } = await openTrain(demo);
      await (await createInput(demo.page)).down(shock);
      await demo.pass(0.5);
      expect(await confirmation(demo)).toBe('holding');
      await demo.simulate('Out of range');
      await expect(demo.text('Collar disconnected')).toBeVisible();
      for (const name of [
        'Sound',
        'Vibration 1',
        'Shock 1',
        'Light',
        'Send Shock 1',
        'Raise shock intensity',
      ]) {
        await expect(demo.button(name)).toBeDisabled();
      }
      await demo.simulate('Out of range');
      await demo.pass(15);
      await expect(demo.button('Shock 1')).toBeEnabled();
      await expect(demo.felt).toHaveCount(0);
    });

    test('a change of tab mid-hold cancels it', async ({ yard: demo }) => {
      const { shock } = await openTrain(demo);
      await (await createInput(demo.page)).down(shock);
      await demo.pass(0.5);
      expect(await confirmation(demo)).toBe('holding');
      await demo.app.getByRole('tab', { name: 'Map' }).dispatchEvent('click');
      await expect(demo.button('Arm')).toBeVisible();
      await demo.pass(3);
      await expect(demo.felt).toHaveCount(0);
    });
  });
}

test('a second finger cancels the hold and sends nothing itself', async ({
  yard: demo,
}) => {
  const { shock, send } = await openTrain(demo);
  const fingers = await INPUTS.touch(demo.page);
  await fingers.down(shock);
  await demo.pass(0.5);
  expect(await confirmation(demo)).toBe('holding');
  await fingers.down(shock, send);
  await demo.pass(3);
  await expect(demo.felt).toHaveCount(0);
});

test('a keyboard holds like a finger, and its repeats send nothing', async ({
  yard: demo,
}) => {
  await openTrain(demo);
  const { keyboard } = demo.page;
  const holdKey = async key => {
    for (let i = 0; i < 8; i++) {
      await keyboard.down(key);
      await demo.pass(0.4);
    }
    await keyboard.up(key);
  };
  await demo.button('Send Sound').focus();
  await holdKey('Enter');
  await demo.button('Shock 1').press('Space');
  await demo.pass(2);
  await expect(demo.felt).toHaveText(['Sound']);
  await holdKey('Space');
  await expect(demo.felt).toHaveText(['Shock 1', 'Sound']);
});

test('a screen reader is asked, and can confirm only after 1 s', async ({
  yard: demo,
}) => {
  await openTrain(demo);
  await demo.button('Shock 1').dispatchEvent('click');
  await expect(demo.dialog).toContainText('Send a shock at intensity 1?');
  await expect(demo.button('Send shock')).toBeDisabled();
  await demo.pass(3);
  await expect(demo.felt).toHaveCount(0);
  await demo.answer('Send shock');
  await expect(demo.felt).toHaveText(['Shock 1']);
});

test('a muted ack is "No response" after 2 s, and a late one still counts', async ({
  yard: demo,
}) => {
  await openTrain(demo);
  await demo.simulate('Mute acks');
  await demo.tap('Light');
  await demo.tap('Send Light');
  await demo.pass(1.9);
  await expect(demo.toast).toHaveText(/SentLight$/);
  const toastBox = await demo.toast.boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(
    (await demo.app.getByTestId('dial').boundingBox()).y,
  );
  await demo.pass(0.2);
  await expect(demo.toast).toContainText('No response');
  await expect(demo.panel).toContainText('Last buzz of the phone: no response');

  await demo.page.evaluate(
    ([ack, bytes]) =>
      window.demo.pets[0].collar.events.emit(
        'notified',
        ack,
        Uint8Array.from(bytes),
      ),
    [GATT.ack, [...ackCodec.encode({ sequence: 1, result: 'done' })]],
  );
  await expect(demo.app.getByRole('listitem')).toHaveText([
    /LightAcknowledged/,
  ]);
  await demo.page.clock.resume();
  await expect(await openHistory(demo)).toHaveText([/LightAcknowledged/]);
});

test('a manual shock works during an alarm, whose bar is on this screen too', async ({
  yard: demo,
}) => {
  await demo.armFirstTime();
  await openTrain(demo);
  await raiseAlarm(demo);
  await demo.pass(0.1);
  await (
    await INPUTS.mouse(demo.page)
  ).down(await centreOf(demo.button('Shock 1')));
  await demo.pass(1.01);
  await expect(demo.felt).toHaveText(['Shock 1', 'SoundVibration 2']);
  await demo.page.mouse.up();
  await demo.tap('Stop');
  await demo.pass(20);
  await expect(demo.felt).toHaveCount(2);
});

test('the ring fills during the hold, and the segment pulses on sending', async ({
  yard: demo,
}) => {
  const { shock } = await openTrain(demo);
  const ring = demo.app
    .getByTestId('dial')
    .locator('circle[stroke-dasharray]')
    .first();
  const filled = () =>
    ring.evaluate(
      ({ r, attributes }) =>
        1 -
        attributes['stroke-dashoffset'].value / (2 * Math.PI * r.baseVal.value),
    );
  await (await INPUTS.mouse(demo.page)).down(shock);
  await expect(ring).toBeAttached();
  await demo.pass(0.5);
  expect(await filled()).toBeCloseTo(0.5, 0.7);
  await demo.pass(0.6);
  expect(
    Number(
      await demo.app.getByTestId('pulse-shock').getAttribute('fill-opacity'),
    ),
  ).toBeGreaterThan(0.2);
});

test('steppers stop at their ends, are what is sent, and are remembered', async ({
  yard: demo,
}) => {
  await demo.openTab('Train');
  await expect(demo.button('Lower vibration intensity')).toBeDisabled();
  for (let i = 0; i < 4; i++) {
    await demo.tap('Raise vibration intensity');
  }
  await expect(demo.button('Raise vibration intensity')).toBeDisabled();
  await demo.page.reload();
  await demo.openTab('Train');
  await demo.tap('Vibration 5');
  await demo.tap('Send Vibration 5');
  await expect(demo.felt).toHaveText(['Vibration 5']);
  await expect(demo.button('Shock 1')).toBeVisible();
});
