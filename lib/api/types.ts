import type { components } from './schema';

/** The API's named types, generated from server/openapi.json. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type ServerMessage = Schemas['ServerMessage'];
export type ClientMessage = Schemas['ClientMessage'];
export type ArmingException = Schemas['ArmingException'];
export type ArmingSchedule = Schemas['ArmingSchedule'];
export type Site = Schemas['Site'];
/** Not named Event, which is a global type. */
export type SiteEvent = Schemas['Event'];
export type Camera = Schemas['Camera'];
export type Dispatch = Schemas['Dispatch'];
export type DispatchService = Schemas['DispatchService'];
export type MonitoringSetting = Schemas['MonitoringSetting'];
export type Plan = Schemas['Org'];
export type Role = Schemas['Role'];
export type StaffMember = Schemas['StaffMember'];
