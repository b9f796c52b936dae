import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { repairState } from "./repairState";
import { deviceStorage } from "../services/deviceStorage";

export const useRepairStore = create(repairState(deviceStorage, () => randomUUID()));
