import type { zoning as french } from '../fr/zoning';

export const zoning: typeof french = {
  title: 'Zoning',
  source: 'Géoportail de l’urbanisme',
  zone: 'Zone',
  share: '{{sharePercent}}% of the parcel',
  buildability: {
    buildable: 'Buildable in principle',
    conditional: 'Buildable under conditions',
    not_buildable: 'Not buildable in principle',
    mixed: 'Rules vary by zone',
    unknown: 'Building rights to be checked',
  },
  categories: {
    urban: 'Area already built up or serviced.',
    future_urban: 'Area to be developed, once serviced.',
    future_urban_blocked: 'Area to be developed later, closed for now.',
    agricultural: 'Land reserved for farming.',
    natural: 'Protected natural or wooded area.',
    limited: 'Area with limited building rights.',
    open_sector: 'Sector open to building.',
    business_sector: 'Sector reserved for business use.',
    closed_sector: 'Sector closed to building, with exceptions.',
    other: 'The type of this zone is not specified.',
  },
  split: {
    title: 'Parcel split across {{count}} zones',
    mixed: 'The right to build differs from one part to another.',
    uniform: 'Each part follows the regulation of its zone.',
  },
  pointOnly: 'The zone was read at one point of the parcel: the rest may lie in another zone.',
  local_plan: {
    explanation: 'The local plan divides the commune into zones, each with its own building rules.',
  },
  communal_map: {
    explanation:
      'The commune has a “carte communale”: a simple map of the sectors where building is allowed.',
  },
  national_rules: {
    title: 'National planning rules',
    message:
      'No local plan applies here. In principle, building is only allowed in the parts of the commune that are already built up.',
  },
  none: {
    title: 'No plan online',
    message: 'No zoning is published for this parcel. A plan may still exist: ask the town hall.',
  },
  certificate:
    'Before a project, ask the town hall for a “certificat d’urbanisme”: it is free and says what is allowed.',
  regulation: {
    open: 'Read the regulation',
    openFor: 'Read the regulation ({{codes}})',
  },
};
