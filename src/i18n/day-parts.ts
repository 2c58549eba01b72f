/** The system's Urdu writes AM and PM in Latin letters. People say the part of the day: رات at both 1 and 22. */
export function withUrduDayPart(time: string, hour: number): string {
  const part = hour < 4 || hour >= 20 ? 'رات' : hour < 12 ? 'صبح' : hour < 16 ? 'دوپہر' : 'شام';
  return time.replace(/[AP]M/i, part);
}
