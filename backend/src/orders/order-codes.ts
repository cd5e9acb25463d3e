import { randomInt } from "node:crypto";

/** No vowels to spell words, and no pair that is easily confused in print, such as 0 and O, 5 and S or 8 and B. */
const ALPHABET = "23456789CDFHJKMPQRTVWX";
const ORDER_NUMBER = /^([0-9A-Z]{4})([0-9A-Z]{4})$/;
const TICKET_CODE = /^[0-9A-Z]{28}$/;

const randomText = (length: number) => Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
const asStored = (typed: string) => typed.toUpperCase().replace(/[\s-]/g, "");

export const newOrderNumber = () => `${randomText(4)}-${randomText(4)}`;

/** 124 random bits, in characters that make a small QR code and survive a scanner's Caps Lock. */
export const newTicketCode = () => randomText(28);

export function readOrderNumber(typed: string): string | undefined {
  return ORDER_NUMBER.exec(asStored(typed))?.slice(1).join("-");
}

export function readTicketCode(typed: string): string | undefined {
  return TICKET_CODE.exec(asStored(typed))?.[0];
}
