export const PICKER = { oneOption: 'Single options', spreads: 'Spreads', campaigns: 'Campaigns' };
