export const routes = [];

export const requestSegments = [];
