import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { deviceStorage } from "../services/deviceStorage";
import { repairState } from "./repairState";

export const useRepairStore = create(repairState(deviceStorage, () => randomUUID()));
