import type { risks as french } from '../fr/risks';

export const risks: typeof french = {
  title: 'Risks',
  source: 'Géorisques',
  hazards: { flood: 'Flooding', clay: 'Clay soil', pollution: 'Soil pollution' },
  levels: {
    none: 'Nothing recorded',
    low: 'Low',
    medium: 'Medium',
    high: 'High',
    unknown: 'Unknown',
  },
  scopes: { parcel: 'Parcel:', commune: 'Commune:' },
  nothingRecorded: {
    flood: 'no flood zone is recorded at this spot.',
    clay: 'outside the clay areas of the official map.',
    pollution: 'no polluted or industrial site is recorded within 100\u00a0m.',
  },
  bases: {
    provider_failure: 'Géorisques did not answer for this risk.',
    not_mapped: 'the official map has no information on this area.',
    clay_exposure_map: 'from the official map of clay, which can crack walls as it dries.',
    flood_frequent_scenario: 'in the area covered by a frequent flood.',
    flood_medium_scenario: 'in the area covered by a flood that comes about once a century.',
    flood_rare_scenario: 'in the area covered by a rare flood only.',
    flood_plan_prohibition: 'the flood prevention plan forbids building here.',
    flood_plan_prescription: 'the flood prevention plan sets building rules here.',
    flood_plan_other_zone: 'in a zone of the flood prevention plan.',
    flood_plan_without_zones:
      'a prevention plan applies, but its zones are not online. See it at the town hall.',
    flood_outside_mapped_zones:
      'exposed to floods, but the parcel’s centre is outside the mapped zones.',
    flood_commune_without_map: 'exposed to floods, with no map online to locate the parcel on.',
    pollution_regulated_site: 'on a polluted site that the State monitors or regulates.',
    pollution_recorded_site: 'an industrial or possibly polluted site is recorded on it.',
    pollution_nearby_site: 'an industrial or possibly polluted site is recorded within 100\u00a0m.',
  },
  disclaimer:
    'Flooding and clay are read at the parcel’s centre. The flood and pollution levels are Lopin’s reading. They do not replace the risk report that comes with a sale.',
};
