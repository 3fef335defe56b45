import version from "../data/version.json";

const EMPTY_NAME_GROUP = { id: null, gender: null, popularity: 0, names: [], latinNames: [] };

function createNameDay(feast, nameGroup, isPrimary) {
  return {
    id: nameGroup.id === null ? feast.id : `${nameGroup.id}.${feast.id}`,
    feastId: feast.id,
    nameGroupId: nameGroup.id,
    saint: feast.saint,
    saintEn: feast.saintEn,
    names: nameGroup.names,
    latinNames: nameGroup.latinNames,
    gender: nameGroup.gender,
    rule: feast.rule,
    month: feast.month,
    day: feast.day,
    offset: feast.offset,
    specialKey: feast.specialKey,
    isPrimary,
    popularity: nameGroup.popularity,
    dataVersion: version.dataVersion,
  };
}

function getNameGroup(id, nameGroupById) {
  if (!nameGroupById.has(id)) {
    throw new Error(`secondaryNameGroupIds has "${id}", which is not the id of a name group`);
  }
  return nameGroupById.get(id);
}

/** Returns one NameDay for each name group of `feast`, or a single one when it has no names. */
export function createNameDays(feast, nameGroupById) {
  const { nameGroups = [], secondaryNameGroupIds = [] } = feast;
  const secondaryGroups = secondaryNameGroupIds.map((id) => getNameGroup(id, nameGroupById));
  const nameDays = [
    ...nameGroups.map((nameGroup) => createNameDay(feast, nameGroup, true)),
    ...secondaryGroups.map((nameGroup) => createNameDay(feast, nameGroup, false)),
  ];
  return nameDays.length > 0 ? nameDays : [createNameDay(feast, EMPTY_NAME_GROUP, false)];
}
