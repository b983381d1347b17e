import { describe, expect, it } from 'vitest';
import {
  createClassSchedule,
  DUE_DATES,
  listAmounts,
  listDueDates,
  runBillingOn,
  setDate,
} from '../support/schedules.js';

function createLines(price) {
  return [{ title: 'Tuition', qty: 1, price }];
}

describe('an edit after the first run', () => {
  it('changes only later invoices', async () => {
    const { student, putSchedule } = await createClassSchedule();
    await runBillingOn('2027-01-22');

    await putSchedule({ lines: createLines('650.00') }).expect(200);

    await runBillingOn('2027-02-19');
    expect(await listAmounts(student.id)).toEqual(['600.00', '650.00']);
  });

  it.each([
    ['keeps it', ['2027-02-05', '2027-03-10'], ['2027-02-05', '2027-03-10']],
    ['omits it', ['2027-03-10'], ['2027-02-05', '2027-03-10']],
    ['moves it within its month', ['2027-02-28', '2027-03-28'], ['2027-02-05', '2027-03-28']],
    ['moves it to the month before', ['2027-01-30', '2027-03-01'], ['2027-02-05', '2027-03-01']],
    ['adds a date beside it', ['2027-02-05', '2027-02-10'], ['2027-02-05', '2027-02-10']],
  ])('does not issue the first period again when it %s', async (_, dueDates, expectedDates) => {
    const { student, putSchedule } = await createClassSchedule();
    await runBillingOn('2027-01-22');

    await putSchedule({ dueDates }).expect(200);

    await runBillingOn('2027-04-01');
    expect(await listDueDates(student.id)).toEqual(expectedDates);
  });

  it('divides only the rest of a total', async () => {
    const { student, putSchedule } = await createClassSchedule({
      price: '5000.00',
      isTotalDivided: true,
    });
    await runBillingOn('2027-01-22');

    await putSchedule({ dueDates: [...DUE_DATES, '2027-04-10'] }).expect(200);

    await runBillingOn('2027-04-01');
    expect(await listAmounts(student.id)).toEqual(['1666.68', '1111.12', '1111.10', '1111.10']);
  });

  it('rejects a total below what has been issued', async () => {
    const { putSchedule } = await createClassSchedule({ price: '5000.00', isTotalDivided: true });
    await runBillingOn('2027-01-22');

    const { body } = await putSchedule({ lines: createLines('1000.00') });

    expect(body.fieldErrors.lines).toMatchObject({ code: 'total_already_issued', limit: 1666.68 });
  });
});

it('returns 409 for an edit with an old version', async () => {
  const { putSchedule } = await createClassSchedule();
  await putSchedule({ title: 'Fees', version: 1 }).expect(200);

  const { body } = await putSchedule({ version: 1 });

  expect(body).toMatchObject({ status: 409, code: 'version_conflict' });
});

describe('a pause', () => {
  it('issues nothing', async () => {
    const { student, postAction } = await createClassSchedule();

    await postAction('pause').expect(200);

    await runBillingOn('2027-01-22');
    expect(await listDueDates(student.id)).toEqual([]);
  });

  it('shows a due date that has passed as skipped', async () => {
    const { postAction, getSchedule } = await createClassSchedule();
    await postAction('pause');

    setDate('2027-02-06');

    expect((await getSchedule()).periods.map(period => period.status)).toEqual([
      'skipped',
      'planned',
      'planned',
    ]);
  });

  it.each([
    ['2027-02-05', ['2027-02-05', '2027-03-05']],
    ['2027-02-06', ['2027-03-05']],
  ])('that ends on %s is followed by invoices due %j', async (resumeDate, expectedDates) => {
    const { student, postAction } = await createClassSchedule();
    await postAction('pause');
    setDate(resumeDate);

    await postAction('resume').expect(200);

    await runBillingOn('2027-02-19');
    expect(await listDueDates(student.id)).toEqual(expectedDates);
  });
});

describe('an ended schedule', () => {
  it('keeps its invoices and issues no more', async () => {
    const { student, postAction } = await createClassSchedule();
    await runBillingOn('2027-01-22');

    await postAction('end').expect(200);

    await runBillingOn('2027-02-19');
    expect(await listDueDates(student.id)).toEqual(['2027-02-05']);
  });

  it.each(['pause', 'resume'])('returns 409 for %s', async action => {
    const { postAction } = await createClassSchedule();
    await postAction('end');

    expect((await postAction(action)).body).toMatchObject({ status: 409, code: 'schedule_ended' });
  });

  it('returns 409 for an edit', async () => {
    const { postAction, putSchedule } = await createClassSchedule();
    await postAction('end');

    expect((await putSchedule({})).body).toMatchObject({ status: 409, code: 'schedule_ended' });
  });
});

it('is completed after its last period', async () => {
  const { getSchedule } = await createClassSchedule({ dueDates: ['2027-02-05'] });

  await runBillingOn('2027-01-22');

  expect((await getSchedule()).status).toBe('completed');
});
