// Metro resolves startApp.web.js for the browser and startApp.js for phones.
import { startApp } from './startApp';

startApp();
