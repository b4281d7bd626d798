export const holdRequests = (page, urlPattern) => page.route(urlPattern, () => {});

export const abortRequests = (page, urlPattern) => page.route(urlPattern, route => route.abort());
