import AsyncStorage from "@react-native-async-storage/async-storage";

import { createTaskQueue } from "./taskQueue";

/**
 * All that the app asks of storage. Nothing else writes to a phone's, so its queue never reads it
 * again. That matters on iOS, where a read after a failed write returns what was never saved.
 */
export const deviceStorage = { items: AsyncStorage, createQueue: createTaskQueue };
