import { fold } from "../../utils/text/fold";

const SURFACES: [string, RegExp][] = [
  ["Asphalt", /\b(asp|asf|bit|tar|blacktop)/],
  ["Concrete", /\b(con\b|conc|cement|beton|pcc)/],
  ["Part concrete or asphalt", /\b(pem|cop|com)\b/],
  ["Paved", /\b(paved|per|hard|sealed)\b/],
  ["Macadam", /\bmac/],
  ["Grass", /\b(gras|grs|turf|sod|herb|grama|erba)/],
  [
    "Gravel",
    /(gravel|\b(grv|gvl|grav|picarra|pic\b|saibro|crushed|stone|rock|cinder|hardcore))/,
  ],
  ["Graded earth", /\b(gre|graded earth)\b/],
  [
    "Dirt",
    /\b(dirt|(?<!graded )earth|soil|ground|ter\b|terra|tierra|caliche|silt|loam|murram)/,
  ],
  ["Clay", /\bcla/],
  ["Laterite", /\blat/],
  ["Sand", /\bsan/],
  ["Coral", /\bcor/],
  ["Water", /\bwat/],
  ["Snow", /\bsno/],
  ["Ice", /\bice\b/],
  ["Metal", /\b(met|steel|alum|psp)/],
  ["Mats", /\bmats?\b/],
  ["Wood", /\bwood/],
  ["Brick", /\bbri/],
  ["Rooftop", /\broof/],
  ["Deck", /\bdeck/],
  ["Treated", /\b(trtd|treated|oil)/],
  ["Unpaved", /\b(unpaved|unsealed|soft)/],
];

/** Plain words for the source's hundreds of spellings. A code with no agreed meaning is unknown. */
const plainSurface = (source: string): string | null => {
  const text = fold(source);
  const [main, second] = SURFACES.map(([name, pattern]) => ({
    name,
    at: text.search(pattern),
  }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  if (!main) return null;
  return second ? `${main.name} / ${second.name.toLowerCase()}` : main.name;
};

export { plainSurface };
