#!/usr/bin/env node
import { main } from "../server/operator/cli.js";

await main();
