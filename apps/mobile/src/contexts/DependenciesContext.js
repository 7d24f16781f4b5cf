import { createContext, useContext } from 'react';

/** What an entry file may hand to the app. A feature whose dependency is null says that it is missing. */
export const DEFAULT_DEPENDENCIES = {
  billing: null,
  mediaStore: null,
  firebase: null,
  // A video source that the Counter offers beside the device's cameras.
  extraVideoSource: null,
  // Stack routes with a `title`, which Settings lists.
  extraRoutes: [],
};

export const DependenciesContext = createContext(DEFAULT_DEPENDENCIES);

export const useDependencies = () => useContext(DependenciesContext);
