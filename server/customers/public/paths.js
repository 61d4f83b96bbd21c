// Short, as it goes into text messages.
export const PAGES = "/c";

export const pagePath = (token) => `${PAGES}/${token}`;
