/** Every key and value in the open account's store. */
export const storedText = phone =>
  phone.page.evaluate(() => {
    const { store } = daykeel.services.session.state.getState().account;
    return store
      .keys()
      .map(key => key + store.getString(key))
      .join();
  });
