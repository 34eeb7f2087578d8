// Demo traffic reports.

import { ROADWORKS } from '../../illustrations/streets';
import type { DemoPost } from '../types';

export const TRAFFIC_POSTS: DemoPost[] = [
  {
    category: 'traffic',
    title: 'Right lane closed on Damen',
    body: 'Water main work just south of the 606 bridge. The bike lane is closed too, so bikes are merging with cars.',
    details: {
      incident_type: 'roadworks',
      road_name: 'N Damen Ave, northbound',
      severity: 'minor',
    },
    author: 'bike_lane',
    position: { lat: 41.9133, lng: -87.6776 },
    schedule: { startedHoursAgo: 0.5, durationHours: 1.75 },
    confirmCount: 2,
    illustrations: [ROADWORKS],
  },
  {
    category: 'traffic',
    title: 'Two-car crash at North and Ashland',
    body: 'Everyone is out and walking. One eastbound lane is getting through while they wait for the tow truck.',
    details: {
      incident_type: 'collision',
      road_name: 'W North Ave',
      severity: 'major',
    },
    author: 'north_ave',
    position: { lat: 41.9106, lng: -87.6677 },
    schedule: { startedHoursAgo: 0.25, durationHours: 1.5 },
    confirmCount: 6,
    disputeCount: 2,
    updates: [{ author: 'oakley_omar', text: 'Cleared', ageMinutes: 2 }],
  },
  {
    category: 'traffic',
    title: 'Kennedy ramp backed up to Armitage',
    body: 'Four light cycles to reach the inbound ramp. Elston is moving much better.',
    details: {
      incident_type: 'congestion',
      road_name: 'W Armitage Ave',
      severity: 'major',
    },
    author: 'cortland_jo',
    position: { lat: 41.9178, lng: -87.6695 },
    schedule: { startedHoursAgo: 0.75, durationHours: 2 },
    confirmCount: 4,
    disputeCount: 1,
  },
  {
    category: 'traffic',
    title: 'Cortland bridge closed both ways',
    body: 'Barriers were up when I drove past.',
    details: {
      incident_type: 'closure',
      road_name: 'W Cortland St',
      severity: 'blocked',
    },
    author: 'leavitt_lou',
    position: { lat: 41.9168, lng: -87.6642 },
    schedule: { startedHoursAgo: 2, durationHours: 5 },
    disputeCount: 3,
  },
  {
    category: 'traffic',
    title: 'Deep pothole in the Milwaukee bike lane',
    body: 'Just past Paulina heading downtown. It is full of water and looks like a puddle.',
    details: {
      incident_type: 'hazard',
      road_name: 'N Milwaukee Ave',
      severity: 'minor',
    },
    author: 'bike_lane',
    position: { lat: 41.9053, lng: -87.6695 },
    schedule: { startedHoursAgo: 5, durationHours: 48 },
    confirmCount: 7,
  },
  {
    category: 'traffic',
    title: 'Signals flashing red at Fullerton and California',
    body: 'Everyone is treating it as a four-way stop. Allow ten extra minutes.',
    details: {
      incident_type: 'congestion',
      road_name: 'W Fullerton Ave',
      severity: 'minor',
    },
    author: 'kedzie_k',
    position: { lat: 41.9249, lng: -87.6975 },
    schedule: { startedHoursAgo: 0.5, durationHours: 3 },
    confirmCount: 1,
  },
  {
    category: 'traffic',
    title: 'Hoyne closed for a film shoot',
    body: 'No through traffic or parking from Schiller to Pierce. The signs say they will tow.',
    details: {
      incident_type: 'closure',
      road_name: 'N Hoyne Ave',
      severity: 'blocked',
    },
    author: 'priya_on_pierce',
    position: { lat: 41.9084, lng: -87.6798 },
    schedule: { tomorrowAtHour: 7, durationHours: 12 },
    confirmCount: 4,
  },
];
