// An object URL does not outlive its page.
export const findCachedFile = () => null;
