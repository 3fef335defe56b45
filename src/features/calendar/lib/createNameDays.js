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

/** Expands `feasts` into one NameDay per name group and feast, and one per feast without names. */
export function createNameDays(feasts) {
  const nameGroups = feasts.flatMap((feast) => feast.nameGroups ?? []);
  const nameGroupById = new Map(nameGroups.map((nameGroup) => [nameGroup.id, nameGroup]));

  function getNameGroup(id) {
    if (!nameGroupById.has(id)) {
      throw new Error(`secondaryNameGroupIds has "${id}", which is not the id of a name group`);
    }
    return nameGroupById.get(id);
  }

  return feasts.flatMap((feast) => {
    const primaryGroups = feast.nameGroups ?? [];
    const secondaryGroups = (feast.secondaryNameGroupIds ?? []).map(getNameGroup);
    const nameDays = [
      ...primaryGroups.map((nameGroup) => createNameDay(feast, nameGroup, true)),
      ...secondaryGroups.map((nameGroup) => createNameDay(feast, nameGroup, false)),
    ];
    return nameDays.length > 0 ? nameDays : [createNameDay(feast, EMPTY_NAME_GROUP, false)];
  });
}
