import { sevenSegments as digits } from './seven-segments';

/** Measuring devices as SVG documents, for the camera stand-in, the tests and the benchmark. */

const box = (x: number, y: number, width: number, height: number, round: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

const print = (text: string, x: number, y: number, size: number, fill = 'inherit') =>
  `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}">${text}</text>`;

const lcd = (x: number, y: number, width: number, height: number) =>
  box(x - 8, y - 8, width + 16, height + 16, 20, '#39424f') +
  box(x, y, width, height, 13, 'url(#glass)');

const onTable = (...parts: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="-450 -600 900 1200">
    <radialGradient id="table"><stop stop-color="#6d6258"/><stop offset="1" stop-color="#39332f"/></radialGradient>
    <linearGradient id="glass" y2="1"><stop stop-color="#c9d3bf"/><stop offset="1" stop-color="#a3b19c"/></linearGradient>
    ${box(-450, -600, 900, 1200, 0, 'url(#table)')}
    <g transform="rotate(-3)" fill="#1d2620" font-family="sans-serif" font-weight="bold" text-anchor="middle">${parts.join('')}</g>
  </svg>`;

export const pressureMonitor = (systolic: string, diastolic: string, pulse: string) =>
  onTable(
    box(-240, -330, 480, 640, 64, '#eef1f5'),
    lcd(-100, -270, 290, 410),
    print('SYS', -170, -180, 30),
    print('mmHg', -170, -152, 20),
    print('DIA', -170, -40, 30),
    print('mmHg', -170, -12, 20),
    print('PULSE', -170, 90, 26),
    digits(systolic, 165, -245, 118),
    digits(diastolic, 165, -105, 118),
    digits(pulse, 165, 42, 74),
    box(-100, 188, 200, 80, 40, '#1668c4'),
    print('START', 0, 239, 30, '#fff'),
  );

export const glucoseMeter = (value: string, unit: string) =>
  onTable(
    box(-26, 250, 52, 150, 6, '#e8e3d2'),
    box(-215, -330, 430, 620, 130, '#1f3c6e'),
    lcd(-160, -220, 320, 300),
    digits('7-01', -20, -198, 40),
    digits(value, 135, -125, 132),
    print(unit, 70, 56, 32),
    box(-130, 140, 110, 70, 35, '#d5dbe6'),
    box(20, 140, 110, 70, 35, '#d5dbe6'),
  );

export const scale = (value: string, unit: string) =>
  onTable(
    box(-270, -280, 540, 540, 56, '#e4e9ee'),
    lcd(-190, -210, 380, 146),
    digits(value, 105, -187, 100),
    print(unit, 148, -92, 38),
    box(-200, 10, 130, 190, 65, '#c3cbd4'),
    box(70, 10, 130, 190, 65, '#c3cbd4'),
  );

export const thermometer = (value: string, unit: string) =>
  onTable(
    box(-85, -40, 170, 400, 80, '#dfe5ec'),
    box(-205, -320, 410, 380, 120, '#f3f5f8'),
    lcd(-150, -230, 300, 170),
    digits(value, 85, -187, 84),
    print(unit, 117, -160, 34),
    box(-45, 100, 90, 90, 45, '#1aa39c'),
  );

export const oximeter = (oxygen: string, pulse: string) =>
  onTable(
    box(-190, -320, 380, 620, 120, '#dfe7f3'),
    box(-145, -250, 290, 440, 44, '#0b0e14'),
    print('%SpO2', 0, -195, 30, '#ffd34d'),
    print('PR bpm', 0, 15, 30, '#ffd34d'),
    `<g fill="#52d6ff">${digits(oxygen, 95, -170, 112)}${digits(pulse, 95, 40, 104)}</g>`,
    box(-36, 212, 72, 60, 30, '#9fb0c8'),
  );
