/** Resolves also if the event is already gone, as it is after a request whose response was lost. */
export const deleteEvent = async (client, eventId) => {
    try {
        await client.delete(`/events/${eventId}`);
    } catch (error) {
        if (error.code !== 'event_not_found') {
            throw error;
        }
    }
};

export const FLAG_REASONS = ['not_a_dump', 'personal_data', 'offensive', 'spam', 'other'];

export const flagEvent = (client, {eventId, reason}) =>
    client.post(`/events/${eventId}/flags`, {reason});
