export const guide = {
  title: "Visitor's guide",
  about: "About",
  none: "The park has not published this yet",
  gallery: "Photo gallery",
} as const;
