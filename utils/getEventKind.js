const EVENT_KINDS = {create: 'created', update: 'update', clean: 'cleaned'};

/** Returns the kind of event that a queued action asks for. */
export const getEventKind = action => EVENT_KINDS[action.kind];
