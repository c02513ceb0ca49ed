/** The prefix of the links in push notifications and shared parcels. */
export const LINK_PREFIX = 'lopin://';
