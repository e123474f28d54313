export const routes = [];

export const tab = () => null;
