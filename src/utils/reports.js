/** The `userId` of a report whose author deleted their account. */
export const DELETED_USER_ID = 'deleted';
