import { screen } from '@testing-library/react-native';
import { getClassPromotionPlan } from '../../src/services/memberships/classService';
import { setUpApiProxy } from '../support/apiProxy';
import { renderAsManager } from '../support/billing';
import { pressAndLoseResponse } from '../support/lostResponse';
import { pressButton, pressControl } from '../support/renderApp';
import { callFactory, startTestServer } from '../support/testServer';

const proxy = setUpApiProxy();

let stopTestServer;

// A promotion moves every class of the school, so each test has a server of its own.
beforeEach(async () => {
  stopTestServer = await startTestServer();
});

afterEach(() => stopTestServer());

async function chooseMove(schoolClass, optionName) {
  await pressButton(new RegExp(`^${schoolClass.name} · `));
  await pressControl('radio', optionName);
}

/** Previews the move of `studentCount` students into a class whose only student leaves. */
async function openPreview(studentCount) {
  const [lowerClass, upperClass] = [
    await callFactory('createClass'),
    await callFactory('createClass'),
  ];
  const classIds = [upperClass.id, ...Array(studentCount).fill(lowerClass.id)];
  await Promise.all(classIds.map(classId => callFactory('createBillingAccount', { classId })));
  await renderAsManager('staff/school/classes', { apiBaseUrl: proxy.url });
  await pressButton('Move classes up');
  await chooseMove(lowerClass, `Moves to ${upperClass.name}`);
  await chooseMove(upperClass, 'Leaves the school');
  await pressButton('Preview');
  await screen.findByText(`1 student leaves from ${upperClass.name}`);
}

it('moves the classes up after the preview', async () => {
  await openPreview(2);

  await pressButton('Yes, move up');

  expect(await screen.findByRole('button', { name: 'New class' })).toBeOnTheScreen();
  expect((await getClassPromotionPlan()).lastPromotion).toMatchObject({
    movedCount: 2,
    leaverCount: 1,
  });
});

it('says that the classes were moved when the response is lost', async () => {
  await openPreview(3);

  await pressAndLoseResponse(proxy, 'Yes, move up', 'POST /class-promotions');

  expect(await screen.findByText('3 students moved up · 1 left the school')).toBeOnTheScreen();
});
