/** @param {import('./schema').SupportRequest} supportRequest */
export const sendSupportMessage = (client, {message, email}) =>
    client.post('/support', {message, email: email || null});
