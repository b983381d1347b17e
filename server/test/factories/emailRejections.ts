export function createEmailRejectionFactories({ db, clock }) {
  function createEmailRejection({ email, rejectedAt = clock.now() }) {
    return db
      .insertInto('rejectedAddresses')
      .values({ email, rejectedAt })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  return { createEmailRejection };
}
