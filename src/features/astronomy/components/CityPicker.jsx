import { useMemo, useState } from "react";

import Divider from "../../../shared/components/Divider";
import EmptyState from "../../../shared/components/EmptyState";
import RadioRow from "../../../shared/components/RadioRow";
import SearchSheet from "../../../shared/components/sheets/SearchSheet";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUpdateSettingsMutation } from "../../../shared/settings/settingsQueries";
import { createCityFilter, createCitySettings } from "../lib/cities";

/** @prop {string | null} selectedCityName null while the device position is in use. */
export default function CityPicker({ selectedCityName, onLocate, onClose }) {
  const { language, strings } = useI18n();
  const { astronomy } = strings;
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const [query, setQuery] = useState("");
  const filterCities = useMemo(() => createCityFilter(language), [language]);

  function selectCity(city) {
    updateSettings(createCitySettings(city));
    onClose();
  }

  function selectDeviceLocation() {
    onLocate();
    onClose();
  }

  const deviceOption = (
    <>
      <RadioRow
        label={astronomy.myLocation}
        isSelected={selectedCityName === null}
        onPress={selectDeviceLocation}
      />
      <Divider className="py-1" />
    </>
  );
  return (
    <SearchSheet
      title={astronomy.location}
      searchLabel={astronomy.searchCity}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}
      data={filterCities(query)}
      initialNumToRender={16}
      keyExtractor={(city) => city.name.en}
      renderItem={({ item: city }) => (
        <RadioRow
          label={city.name[language]}
          detail={city.region[language]}
          isSelected={city.name.en === selectedCityName}
          onPress={() => selectCity(city)}
        />
      )}
      ListHeaderComponent={query === "" ? deviceOption : null}
      ListEmptyComponent={
        <EmptyState
          title={astronomy.noCityTitle}
          message={astronomy.noCityMessage}
          action={{ label: astronomy.useMyLocation, onPress: selectDeviceLocation }}
        />
      }
    />
  );
}
