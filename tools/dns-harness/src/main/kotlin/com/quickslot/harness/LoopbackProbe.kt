package com.quickslot.harness

import com.quickslot.core.dns.LookupRequest
import com.quickslot.core.dns.SocketDnsClient
import org.xbill.DNS.Flags
import org.xbill.DNS.Message
import java.io.IOException
import java.net.DatagramPacket
import java.net.DatagramSocket
import java.net.InetAddress
import java.net.InetSocketAddress
import java.util.concurrent.CountDownLatch

private const val TIMEOUT_MS = 2_000
private const val MAX_QUERY_SIZE = 512

/**
 * The app probes its server before it opens the tunnel, which also loads the classes that a lookup needs.
 * The harness probes a socket of its own instead, so that the upstream servers receive only client queries.
 */
fun probeLoopbackServer() {
    try {
        DatagramSocket(0, InetAddress.getLoopbackAddress()).use { socket ->
            val server = InetSocketAddress(socket.localAddress, socket.localPort)
            val request = LookupRequest("probe.test.", listOf(server), emptyList(), TIMEOUT_MS.toLong())
            val probeFinished = CountDownLatch(1)
            SocketDnsClient(Runnable::run).measureLookup(request) { probeFinished.countDown() }
            answerQuery(socket)
            probeFinished.await()
        }
    } catch (error: IOException) {
        System.err.println("the loopback probe failed, so the first lookup includes class loading: $error")
    }
}

private fun answerQuery(socket: DatagramSocket) {
    val packet = DatagramPacket(ByteArray(MAX_QUERY_SIZE), MAX_QUERY_SIZE)
    socket.soTimeout = TIMEOUT_MS
    socket.receive(packet)
    packet.data = Message(packet.data).apply { header.setFlag(Flags.QR.toInt()) }.toWire(MAX_QUERY_SIZE)
    socket.send(packet)
}
