import { expect, it } from 'vitest';
import { listSchoolItems } from '../support/memberships.js';
import { fetchAllPages } from '../support/pagination.js';
import { factories, requestAs } from '../support/testServer.js';

it('renames a class and assigns its mentor', async () => {
  const client = requestAs(await factories.createManager());
  const { id } = await factories.createClass();
  const mentor = await factories.createMember({ displayName: 'Ingrid Larsen' });

  const response = await client.put(`/classes/${id}`).send({ name: '6B', mentorId: mentor.id });

  expect(response.body).toMatchObject({ id, name: '6B', mentorName: 'Ingrid Larsen' });
});

it('rejects a parent as mentor', async () => {
  const client = requestAs(await factories.createManager());
  const parent = await factories.createParent();

  const response = await client.post('/classes').send({ name: '1A', mentorId: parent.id });

  expect(response.body.fieldErrors.mentorId.code).toBe('mentor_unknown');
});

it('rejects a name that differs from another only in case', async () => {
  const client = requestAs(await factories.createManager());
  await factories.createClass({ name: '3C' });

  const response = await client.post('/classes').send({ name: '3c' });

  expect(response.body.fieldErrors.name.code).toBe('class_name_taken');
});

it.each([
  [40, 201],
  [41, 422],
])('for a name of %i characters, returns %i', async (length, expectedStatus) => {
  const client = requestAs(await factories.createManager());

  const response = await client.post('/classes').send({ name: 'a'.repeat(length) });

  expect(response.status).toBe(expectedStatus);
});

it('pages classes in numeric order', async () => {
  const names = ['Year 2', 'Year 9', 'Year 10'];
  await Promise.all(names.map(name => factories.createClass({ name })));
  const staff = await factories.createMember({ role: 'staff' });

  const pages = await fetchAllPages(staff, '/classes', { search: 'year', limit: 2 });

  expect(pages.flat().map(schoolClass => schoolClass.name)).toEqual(names);
});

it('deletes an empty class', async () => {
  const manager = await factories.createManager();
  const { id, name } = await factories.createClass();

  await requestAs(manager).delete(`/classes/${id}`);

  expect(await listSchoolItems(manager, '/classes', { search: name })).toEqual([]);
});

it('rejects a request to delete a class that has a student', async () => {
  const client = requestAs(await factories.createManager());
  const { id } = await factories.createClass();
  await factories.createBillingAccount({ classId: id });

  const response = await client.delete(`/classes/${id}`);

  expect(response.body).toMatchObject({ status: 409, code: 'class_not_empty' });
});

it('returns 403 when staff create a class', async () => {
  const staff = await factories.createMember({ role: 'staff' });

  const response = await requestAs(staff).post('/classes').send({ name: '8D' });

  expect(response.status).toBe(403);
});

it.each([
  ['put', 'staff', 403],
  ['delete', 'staff', 403],
  ['get', 'member', 404],
  ['delete', 'member', 404],
])('for %s by role %s, returns %i', async (method, role, expectedStatus) => {
  const { id, name } = await factories.createClass();
  const client = requestAs(await factories.createMember({ role }));

  const response = await client[method](`/classes/${id}`).send({ name });

  expect(response.status).toBe(expectedStatus);
});

it("shows a parent the child's class", async () => {
  const { id } = await factories.createClass();
  const student = await factories.createBillingAccount({ classId: id });
  const parent = await factories.createParent({ billingAccountId: student.id });

  const response = await requestAs(parent).get(`/classes/${id}`);

  expect(response.body).toMatchObject({ id, studentCount: 1 });
});
