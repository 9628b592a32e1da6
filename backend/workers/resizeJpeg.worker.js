// A child process: reads a JPEG from stdin, and writes it resized to stdout, or nothing if it cannot be decoded.
import { buffer } from "node:stream/consumers";
import { resizeJpeg } from "../services/documents/resizeJpeg.js";

const [sidePx, quality] = process.argv.slice(2).map(Number);
process.stdout.write((await resizeJpeg(await buffer(process.stdin), sidePx, quality)) ?? "");
