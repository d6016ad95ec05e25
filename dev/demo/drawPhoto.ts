// Drawings of technical equipment that stand in for photos, on a canvas of 600 by 800 units.

export interface DrawingOptions {
  template: TemplateName;
  /** Printed on the equipment. */
  label: string;
  /** Printed on a nameplate. */
  lines: string[];
  /** Selects the wall colour and the camera angle. */
  variant: number;
}

const WALL_COLORS = ['#5d6b78', '#7b7f7d', '#8d877b', '#4f5d63', '#6f7885'];

function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawLine(path: string, color: string, width: number) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;
}

function drawText(x: number, y: number, size: number, fill: string, text: string) {
  const escapedText = text.slice(0, 24).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${escapedText}</text>`;
}

function drawPipe(path: string, color: string) {
  return drawLine(path, color, 44) + drawLine(path, '#ffffff26', 14);
}

function drawGauge(x: number, y: number) {
  const needle = drawLine(`M${x} ${y}l24 -26`, '#c0392b', 5);
  return drawCircle(x, y, 54, '#222a31') + drawCircle(x, y, 45, '#f4f4ef') + needle;
}

function drawTag(x: number, y: number, label: string) {
  return (
    drawRect(x, y, 128, 40, '#f6f4e8', 4) +
    drawText(x + 10, y + 28, 22, '#1c2833', label.slice(0, 8))
  );
}

function repeatShape(count: number, drawShape: (index: number) => string) {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

function drawPump({ label }: DrawingOptions) {
  return [
    drawPipe('M-40 470H190V-40', '#b5432f'),
    drawPipe('M640 190H330V-40', '#3c6ea5'),
    drawRect(110, 570, 400, 90, '#7d8489', 6),
    drawRect(250, 390, 230, 180, '#2d6a5a', 22),
    repeatShape(6, (index) => drawRect(270, 406 + index * 26, 190, 8, '#1f4d41')),
    drawCircle(190, 480, 92, '#38806d'),
    drawCircle(190, 480, 36, '#c4ccd1'),
    drawGauge(190, 270),
    drawTag(310, 455, label),
  ];
}

const TEMPLATES = {
  airHandler: ({ label }: DrawingOptions) => [
    drawRect(330, -40, 150, 320, '#9aa7b2'),
    repeatShape(3, (index) => drawRect(322, 30 + index * 90, 166, 10, '#7f8c97')),
    drawRect(40, 270, 540, 380, '#bcc6ce', 8),
    repeatShape(2, (index) => drawRect(350 + index * 120, 270, 8, 380, '#87939e')),
    drawCircle(225, 480, 105, '#46545f'),
    repeatShape(4, (index) =>
      drawLine(
        `M225 ${455 - index * 22}a${25 + index * 22} ${25 + index * 22} 0 1 0 1 0`,
        '#9aa7b2',
        3,
      ),
    ),
    drawCircle(225, 480, 22, '#bcc6ce'),
    drawRect(372, 440, 12, 64, '#2b343c', 6),
    drawTag(170, 300, label),
  ],
  nameplate: ({ label, lines }: DrawingOptions) => [
    drawRect(-40, -40, 680, 880, '#8794a0'),
    drawRect(70, 220, 460, 360, '#dfe3e6', 16),
    repeatShape(4, (index) =>
      drawCircle(index % 2 ? 508 : 92, index < 2 ? 242 : 558, 8, '#78848e'),
    ),
    drawRect(115, 262, 370, 64, '#1f2f3f'),
    drawText(130, 307, 34, '#ffffff', label.slice(0, 14)),
    ...lines.map((line, index) => drawText(115, 376 + index * 44, 25, '#2b343c', line)),
    drawLine('M115 535H485', '#78848e', 3),
  ],
  pump: drawPump,
  leak: (options: DrawingOptions) => [
    ...drawPump(options),
    '<ellipse cx="220" cy="705" rx="170" ry="34" fill="#7fa3b8" opacity=".7"/>',
    drawLine('M160 540q-14 60 4 122M196 560q10 50 -2 104', '#8a4b1f', 14),
    drawCircle(172, 540, 30, '#8a4b1fcc'),
  ],
  boiler: ({ label }: DrawingOptions) => [
    drawPipe('M300 -40V180', '#c4ccd1'),
    drawPipe('M220 540V620H-40', '#b5432f'),
    drawPipe('M380 540V620H640', '#3c6ea5'),
    drawLine('M300 540V840', '#e0b422', 20),
    drawRect(140, 160, 320, 400, '#eef0ee', 20),
    drawRect(140, 450, 320, 80, '#39434c'),
    drawRect(180, 468, 120, 44, '#9fd6c3', 4),
    drawText(200, 500, 26, '#17382e', '68 °C'),
    drawCircle(400, 490, 22, '#c4ccd1'),
    drawTag(170, 200, label),
  ],
  switchboard: ({ label }: DrawingOptions) => [
    repeatShape(5, (index) => drawRect(190 + index * 48, -40, 16, 200, '#2b343c')),
    drawRect(120, 140, 360, 510, '#dcddd6', 8),
    drawRect(150, 230, 300, 190, '#39434c', 4),
    repeatShape(16, (index) =>
      drawRect(164 + (index % 8) * 35, index < 8 ? 250 : 338, 27, 62, '#f4f4ef', 3),
    ),
    drawCircle(395, 185, 13, '#2fa866'),
    drawCircle(435, 185, 13, '#d14836'),
    '<path d="M300 470l66 116H234z" fill="#efc020" stroke="#222" stroke-width="6"/>',
    drawLine('M308 505l-18 34h22l-16 34', '#222222', 7),
    drawTag(150, 165, label),
  ],
  extinguisher: ({ label }: DrawingOptions) => [
    drawRect(240, 110, 120, 110, '#c0392b', 6),
    drawLine('M300 132v66m-26 -26l26 26l26 -26', '#ffffff', 10),
    drawRect(280, 280, 40, 70, '#2b343c'),
    drawLine('M250 278H360M310 316q100 0 96 220', '#1b2127', 16),
    drawRect(220, 330, 160, 310, '#c8352a', 56),
    drawRect(240, 370, 16, 230, '#ffffff33', 8),
    drawTag(236, 450, label),
  ],
  door: ({ label }: DrawingOptions) => [
    drawRect(130, 110, 340, 550, '#2b343c'),
    drawRect(146, 126, 308, 534, '#3f6384'),
    drawRect(400, 400, 44, 12, '#d5dade', 6),
    repeatShape(5, (index) => drawRect(200, 530 + index * 20, 200, 9, '#2c4861')),
    drawTag(236, 280, label),
  ],
};

export type TemplateName = keyof typeof TEMPLATES;

/** Returns a portrait SVG drawing that is longEdge pixels high. */
export function drawPhoto(options: DrawingOptions, longEdge: number): string {
  const { template, variant } = options;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${longEdge * 0.75}" height="${longEdge}"
      viewBox="0 0 600 800" font-family="sans-serif" font-weight="bold">
    <radialGradient id="vignette" r=".75">
      <stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/>
    </radialGradient>
    <g transform="rotate(${((variant + 2) % 5) - 2} 300 400)">
      ${drawRect(-40, -40, 680, 880, WALL_COLORS[variant % WALL_COLORS.length] ?? 'gray')}
      ${drawRect(-40, 650, 680, 190, '#343c44')}
      ${TEMPLATES[template](options).join('')}
    </g>
    ${drawRect(0, 0, 600, 800, 'url(#vignette)')}
  </svg>`;
}
