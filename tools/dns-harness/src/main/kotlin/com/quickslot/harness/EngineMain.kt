package com.quickslot.harness

import com.quickslot.core.dns.DnsEngine
import com.quickslot.core.dns.SocketProtector
import com.quickslot.core.dns.TunnelEvent
import com.quickslot.core.dns.parseServerAddress
import kotlin.system.exitProcess

private const val USAGE = "usage: run-dns-engine.sh PRIMARY [SECONDARY], with a TUN device on file descriptor 0"
private const val EXIT_FAILURE = 1
private const val EXIT_USAGE = 2

fun main(arguments: Array<String>) {
    if (arguments.size !in 1..2) exitWithMessage(EXIT_USAGE, USAGE)
    val servers = runCatching { arguments.map(::parseServerAddress) }
        .getOrElse { exitWithMessage(EXIT_USAGE, "${it.message}\n$USAGE") }
    probeLoopbackServer()
    DnsEngine(StandardInputDevice(), servers, SocketProtector.None, ::reportEvent).start()
}

private fun reportEvent(event: TunnelEvent) {
    when (event) {
        is TunnelEvent.LookupsFailing -> Unit
        is TunnelEvent.Closed -> event.failure?.let { exitWithMessage(EXIT_FAILURE, "the engine failed: $it") }
    }
}

private fun exitWithMessage(status: Int, message: String): Nothing {
    System.err.println(message)
    exitProcess(status)
}
