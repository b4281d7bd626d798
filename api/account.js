/**
 * @param {import('./schema').AccountUpdate} changes
 * @returns {Promise<import('./schema').Account>}
 */
export const updateAccount = async (client, changes) => (await client.patch('/me', changes)).data;

export const deleteAccount = client => client.delete('/me');
