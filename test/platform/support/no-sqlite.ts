export const openDatabaseAsync = () => Promise.reject(new Error('This page has no SQLite.'));
export const deleteDatabaseAsync = openDatabaseAsync;
