export default {
  nameDayOccasion: "Name day",
};
