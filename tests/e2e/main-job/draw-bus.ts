import sharp from 'sharp';

/** Returns a portrait JPEG of a bus seen from the front, with a plate and a fleet number. */
export function drawBus(code: string, destination: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="1280"
    font-family="sans-serif" font-weight="bold">
    <rect width="960" height="1280" fill="#BFD7EA"/>
    <rect y="820" width="960" height="460" fill="#475569"/>
    <rect x="190" y="900" width="110" height="130" rx="20" fill="#111827"/>
    <rect x="660" y="900" width="110" height="130" rx="20" fill="#111827"/>
    <rect x="140" y="260" width="680" height="700" rx="56" fill="#B91C1C"/>
    <rect x="175" y="300" width="610" height="120" rx="14" fill="#0A0A0A"/>
    <text x="195" y="392" font-size="88" fill="#FACC15">${code}</text>
    <text x="410" y="378" font-size="42" fill="#FACC15">${destination}</text>
    <rect x="175" y="440" width="610" height="310" rx="20" fill="#1E293B"/>
    <text x="690" y="800" font-size="30" fill="#FFFFFF">8412</text>
    <circle cx="235" cy="860" r="34" fill="#FEF3C7"/>
    <circle cx="725" cy="860" r="34" fill="#FEF3C7"/>
    <rect x="385" y="875" width="190" height="50" fill="#FFFFFF"/>
    <text x="398" y="912" font-size="32" fill="#111827">BX7 401K</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
