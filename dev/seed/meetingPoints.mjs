function createMeetingPoint(meetLat, meetLng, meetAddress) {
  return { meetLat, meetLng, meetAddress };
}

export const MEETING_POINTS = {
  canal: createMeetingPoint(52.4953, 13.4151, 'Admiralbrücke, Kreuzberg'),
  kotti: createMeetingPoint(52.4991, 13.418, 'Near U Kottbusser Tor, Kreuzberg'),
  feld: createMeetingPoint(52.4766, 13.4192, 'Tempelhofer Feld, Herrfurthstr. gate'),
  runway: createMeetingPoint(52.4716, 13.3868, 'Tempelhofer Feld, Tempelhofer Damm gate'),
  hain: createMeetingPoint(52.528, 13.4275, 'Volkspark Friedrichshain, at the fountain'),
  treptow: createMeetingPoint(52.4935, 13.4625, 'S Treptower Park, by the harbour'),
  tiergarten: createMeetingPoint(52.5163, 13.3767, 'Brandenburger Tor, park side'),
  mauerpark: createMeetingPoint(52.5405, 13.4046, 'Mauerpark, Bernauer Str. entrance'),
  stadium: createMeetingPoint(52.5431, 13.4065, 'Jahn-Sportpark, small track'),
  museum: createMeetingPoint(52.5187, 13.3992, 'Lustgarten, Mitte'),
  gleisdreieck: createMeetingPoint(52.4985, 13.3745, 'Park am Gleisdreieck, north ramp'),
  grunewald: createMeetingPoint(52.4885, 13.2612, 'S Grunewald, forest exit'),
  lake: createMeetingPoint(52.4402, 13.2148, 'S Schlachtensee, lake side'),
  palace: createMeetingPoint(52.5203, 13.2957, 'Schloss Charlottenburg, main gate'),
  humboldthain: createMeetingPoint(52.5473, 13.3865, 'Humboldthain, Brunnenstr. entrance'),
  rehberge: createMeetingPoint(52.5535, 13.3365, 'Volkspark Rehberge, Otawistr.'),
  oberbaum: createMeetingPoint(52.5025, 13.4465, 'Oberbaumbrücke, Friedrichshain side'),
  hasenheide: createMeetingPoint(52.4872, 13.4195, 'Hasenheide, north gate'),
  weissensee: createMeetingPoint(52.5525, 13.4645, 'Weißer See, boat hire'),
  pankow: createMeetingPoint(52.5695, 13.3975, 'Bürgerpark Pankow, main gate'),
  viktoriapark: createMeetingPoint(52.4895, 13.3805, 'Viktoriapark, foot of the waterfall'),
  schoeneberg: createMeetingPoint(52.4832, 13.3415, 'U Rathaus Schöneberg'),
  mueggelsee: createMeetingPoint(52.4457, 13.6282, 'Müggelpark, Friedrichshagen'),
};
