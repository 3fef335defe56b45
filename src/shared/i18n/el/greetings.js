export default {
  nameDayOccasion: "Ονομαστική εορτή",
};
