export const deliveryNotes = {
  errors: {},
};
